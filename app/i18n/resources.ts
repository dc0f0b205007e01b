import * as en from './locales/en';

export const RESOURCES = {en};
