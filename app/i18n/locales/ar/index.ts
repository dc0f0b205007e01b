export {default as account} from './account.json';
export {default as common} from './common.json';
export {default as languages} from './languages.json';
export {default as session} from './session.json';
