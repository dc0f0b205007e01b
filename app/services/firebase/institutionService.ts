import {
  collection,
  type Firestore,
  getDocsFromServer,
  query,
  where,
} from 'firebase/firestore';
import {parseInstitutionRecord} from '../../../contract/institution';
import {BackendError, type InstitutionService} from '../interfaces/backend';
import {throwBackendError} from './errors';

export function createInstitutionService(
  firestore: Firestore,
): InstitutionService {
  return {
    async fetchProfile(staffUid) {
      const {docs} = await getDocsFromServer(
        query(
          collection(firestore, 'institutions'),
          where('staffUids', 'array-contains', staffUid),
        ),
      ).catch(throwBackendError);
      if (docs.length !== 1) {
        throw new BackendError(
          docs.length === 0 ? 'accountInactive' : 'multipleInstitutions',
          `${docs.length} institutions list uid ${staffUid}`,
        );
      }
      return parseInstitutionRecord(docs[0].id, docs[0].data());
    },
  };
}
