import type {DocumentSnapshot, Firestore} from 'firebase-admin/firestore';
import {
  InstitutionRecordError,
  parseInstitutionRecord,
  type InstitutionProfile,
} from '../../../contract/institution';
import {createRefusal} from './refusal';

function parseSnapshot(snapshot: DocumentSnapshot): InstitutionProfile {
  try {
    return parseInstitutionRecord(snapshot.id, snapshot.data());
  } catch (error) {
    throw error instanceof InstitutionRecordError
      ? createRefusal('accountInactive', error.message)
      : error;
  }
}

export async function readInstitution(
  firestore: Firestore,
  institutionId: string,
): Promise<InstitutionProfile> {
  return parseSnapshot(
    await firestore.collection('institutions').doc(institutionId).get(),
  );
}

export async function readStaffInstitution(
  firestore: Firestore,
  uid: string,
): Promise<InstitutionProfile> {
  const {docs} = await firestore
    .collection('institutions')
    .where('staffUids', 'array-contains', uid)
    .get();
  if (docs.length !== 1) {
    throw createRefusal(
      'accountInactive',
      `uid ${uid} is in staffUids of ${docs.length} institutions, expected 1`,
    );
  }
  return parseSnapshot(docs[0]);
}
