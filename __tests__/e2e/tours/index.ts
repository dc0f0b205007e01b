import * as accountTours from './accountTours';
import * as historyTours from './historyTours';
import * as roomsTours from './roomsTours';
import * as sessionTours from './sessionTours';
import * as speechTours from './speechTours';
import type {Tour} from './types';

export const TOURS: Record<string, Tour> = {
  ...accountTours,
  ...historyTours,
  ...roomsTours,
  ...sessionTours,
  ...speechTours,
};
