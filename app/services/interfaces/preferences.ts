import type {StaffAccount} from '../../types/account';
import type {Settings} from '../../types/settings';

export interface PreferenceRepository {
  /** A missing or invalid field reads as its default. */
  readSettings(): Promise<Settings>;
  writeSettings(settings: Settings): Promise<void>;
  /** Returns the signed-in staff member, so that launch does not wait for the network. */
  readStaffAccount(): Promise<StaffAccount | null>;
  writeStaffAccount(account: StaffAccount): Promise<void>;
  removeStaffAccount(): Promise<void>;
}
