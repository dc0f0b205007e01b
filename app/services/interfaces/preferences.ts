import type {InstitutionProfile} from '../../../contract/institution';
import type {Settings} from '../../types/settings';

export interface PreferenceRepository {
  readSettings(): Promise<Settings>;
  writeSettings(settings: Settings): Promise<void>;
  /** Returns the profile that was last fetched for `staffUid`. */
  readProfile(staffUid: string): Promise<InstitutionProfile | null>;
  writeProfile(staffUid: string, profile: InstitutionProfile): Promise<void>;
  removeProfile(staffUid: string): Promise<void>;
}
