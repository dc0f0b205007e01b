import * as accountTours from './accountTours';
import * as sessionTours from './sessionTours';
import type {Tour} from './types';

export const TOURS: Record<string, Tour> = {...accountTours, ...sessionTours};
