export {default as common} from './common.json';
export {default as guest} from './guest.json';
export {default as session} from './session.json';
