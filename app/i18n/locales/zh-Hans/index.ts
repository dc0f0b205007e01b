export {default as account} from './account.json';
export {default as common} from './common.json';
export {default as guest} from './guest.json';
export {default as history} from './history.json';
export {default as languages} from './languages.json';
export {default as rooms} from './rooms.json';
export {default as session} from './session.json';
