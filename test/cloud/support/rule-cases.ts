import {
  collection,
  collectionGroup,
  deleteDoc,
  deleteField,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  Timestamp,
  type Firestore,
} from 'firebase/firestore/lite';

import { recordSchemas } from '@/lib/records';

export type Caller = 'owner' | 'other user' | 'signed out';

/** `{uid}` in a path stands for the owner's uid, which is unique to each case. */
export interface RuleCase {
  name: string;
  caller: Caller;
  /** Path to data, written with the rules disabled. */
  existingDocuments: Record<string, object>;
  path: string;
  sendRequest(firestore: Firestore, path: string): Promise<unknown>;
  isAllowed: boolean;
}

const RECORD_PATH = 'users/{uid}/records/record-1';
const MARKER_PATH = 'users/{uid}/account/deletion';
const [EARLIER, STORED, LATER] = ['01', '02', '03'].map((day) => `2026-05-${day}T08:00:00.000Z`);
const RECORD = {
  type: 'bird',
  id: 'record-1',
  createdAt: EARLIER,
  updatedAt: STORED,
  deleted: false,
  syncedAt: serverTimestamp(),
};
const MARKER = { requestedAt: serverTimestamp() };

const TARGETS = [
  { path: RECORD_PATH, data: RECORD, ownerOperations: ['get', 'list', 'create', 'update'] },
  { path: MARKER_PATH, data: MARKER, ownerOperations: ['get', 'create', 'update'] },
  { path: 'users/{uid}/entitlement/current', data: { status: 'legacy' }, ownerOperations: ['get'] },
  { path: 'users/{uid}/entitlement/other', data: { status: 'legacy' }, ownerOperations: [] },
  { path: 'users/{uid}/account/other', data: MARKER, ownerOperations: [] },
  { path: 'users/{uid}', data: { role: 'admin' }, ownerOperations: [] },
  { path: 'users/{uid}/roles/record-1', data: RECORD, ownerOperations: [] },
  { path: `${RECORD_PATH}/nested/record-1`, data: RECORD, ownerOperations: [] },
  { path: 'lofts/{uid}/records/record-1', data: RECORD, ownerOperations: [] },
];

function buildAccessCases(caller: Caller, { path, data, ownerOperations }): RuleCase[] {
  const requests = {
    get: (firestore, path) => getDoc(doc(firestore, path)),
    list: (firestore, path) => getDocs(collection(firestore, doc(firestore, path).parent.path)),
    create: (firestore, path) => setDoc(doc(firestore, path), data),
    update: (firestore, path) =>
      setDoc(doc(firestore, path), data === RECORD ? { ...data, updatedAt: LATER } : data),
    delete: (firestore, path) => deleteDoc(doc(firestore, path)),
  };
  return Object.entries(requests).map(([operation, sendRequest]) => ({
    name: `${caller}: ${operation} ${path}`,
    caller,
    existingDocuments: operation === 'create' ? {} : { [path]: data },
    path,
    sendRequest,
    isAllowed: caller === 'owner' && ownerOperations.includes(operation),
  }));
}

const buildWriteCase = (name, isAllowed, data, existingDocuments = {}, path = RECORD_PATH): RuleCase => ({
  name: `owner: ${name}`,
  caller: 'owner',
  existingDocuments,
  path,
  sendRequest: (firestore, path) => setDoc(doc(firestore, path), data, { merge: true }),
  isAllowed,
});
const buildCreateCase = (name, isAllowed, fields) =>
  buildWriteCase(`create with ${name}`, isAllowed, { ...RECORD, ...fields });
const buildUpdateCase = (name, isAllowed, fields) =>
  buildWriteCase(`update with ${name}`, isAllowed, { ...RECORD, ...fields }, { [RECORD_PATH]: RECORD });

const CALLERS: Caller[] = ['owner', 'other user', 'signed out'];
const DURING_DELETION = { [RECORD_PATH]: RECORD, [MARKER_PATH]: MARKER };

export const RULE_CASES: RuleCase[] = [
  ...CALLERS.flatMap((caller): RuleCase[] => [
    {
      name: `${caller}: delete a record after the deletion marker`,
      caller,
      existingDocuments: DURING_DELETION,
      path: RECORD_PATH,
      sendRequest: (firestore, path) => deleteDoc(doc(firestore, path)),
      isAllowed: caller === 'owner',
    },
    {
      name: `${caller}: list the records of all users`,
      caller,
      existingDocuments: { [RECORD_PATH]: RECORD },
      path: 'records',
      sendRequest: (firestore, path) => getDocs(collectionGroup(firestore, path)),
      isAllowed: false,
    },
  ]),

  ...Object.keys(recordSchemas).map((type) => buildCreateCase(`type ${type}`, true, { type })),
  buildCreateCase('a field of a newer version', true, { grams: 30 }),
  ...['type', 'createdAt', 'updatedAt', 'deleted', 'syncedAt'].flatMap((field) => [
    buildCreateCase(`no ${field}`, false, { [field]: deleteField() }),
    buildCreateCase(`a numeric ${field}`, false, { [field]: 1 }),
  ]),
  buildCreateCase('an unlisted type', false, { type: 'feedPlan' }),
  buildCreateCase('an id that differs from the path', false, { id: 'record-2' }),
  buildWriteCase(
    'create with a malformed id',
    false,
    { ...RECORD, id: 'a b' },
    {},
    'users/{uid}/records/a b',
  ),
  buildCreateCase('an updatedAt without milliseconds', false, { updatedAt: '2026-05-02T08:00:00Z' }),
  buildCreateCase('an updatedAt with an offset', false, { updatedAt: '2026-05-02T08:00:00.000+02:00' }),
  buildCreateCase('a syncedAt from the client', false, { syncedAt: Timestamp.fromMillis(0) }),
  ...['entitlement', 'role', 'roles'].flatMap((name) => [
    buildCreateCase(`type ${name}`, false, { type: name }),
    buildCreateCase(`a field ${name}`, false, { [name]: 'admin' }),
  ]),

  buildUpdateCase('an earlier updatedAt', false, { updatedAt: EARLIER }),
  buildUpdateCase('an equal updatedAt and other content', false, { notes: 'changed' }),
  buildUpdateCase('identical content', true, {}),
  buildUpdateCase('a tombstone', true, { updatedAt: LATER, deleted: true }),
  buildUpdateCase('an invalid envelope', false, { updatedAt: LATER, deleted: 'yes' }),
  buildUpdateCase('the stored version as its base', true, { updatedAt: LATER, baseUpdatedAt: STORED }),
  buildUpdateCase('an outdated base', false, { updatedAt: LATER, baseUpdatedAt: EARLIER }),
  buildUpdateCase('a base that expects no document', false, { updatedAt: LATER, baseUpdatedAt: null }),

  buildWriteCase('create a record after the deletion marker', false, RECORD, { [MARKER_PATH]: MARKER }),
  buildWriteCase(
    'update a record after the deletion marker',
    false,
    { ...RECORD, updatedAt: LATER },
    DURING_DELETION,
  ),
  buildWriteCase(
    'create a deletion marker with another field',
    false,
    { ...MARKER, role: 'admin' },
    {},
    MARKER_PATH,
  ),

  ...TARGETS.flatMap((target) => CALLERS.flatMap((caller) => buildAccessCases(caller, target))),
];
