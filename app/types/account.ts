import type {
  InstitutionProblem,
  InstitutionProfile,
} from '../../contract/institution';

export interface StaffAccount {
  uid: string;
  email: string;
  profile: InstitutionProfile;
}

export type AccountProblem =
  | InstitutionProblem
  | {
      kind:
        | 'invalidCredentials'
        | 'accountInactive'
        | 'multipleInstitutions'
        | 'rateLimited'
        | 'unreachable'
        | 'unknown';
    };
