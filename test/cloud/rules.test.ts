import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { deleteApp, getApps, initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, doc, getFirestore, setDoc, setLogLevel } from 'firebase/firestore/lite';

import { DEMO_PROJECT_ID, EMULATORS } from '@/dev/emulator-config';

import { RULE_CASES, type RuleCase } from './support/rule-cases';

const { host, port } = EMULATORS.firestore;
/** The emulator skips the rules for this token. */
const ADMIN_TOKEN = 'owner';

setLogLevel('silent');
afterEach(() => Promise.all(getApps().map(deleteApp)));

function connectFirestore(projectId, mockUserToken) {
  const firestore = getFirestore(initializeApp({ projectId }, randomUUID()));
  connectFirestoreEmulator(firestore, host, port, { mockUserToken });
  return firestore;
}

async function isRequestAllowed(projectId, { caller, existingDocuments, path, sendRequest }: RuleCase) {
  const uid = randomUUID();
  for (const [documentPath, data] of Object.entries(existingDocuments)) {
    await setDoc(doc(connectFirestore(projectId, ADMIN_TOKEN), documentPath.replace('{uid}', uid)), data);
  }
  const token = { owner: { sub: uid }, 'other user': { sub: randomUUID() }, 'signed out': undefined }[caller];
  try {
    await sendRequest(connectFirestore(projectId, token), path.replace('{uid}', uid));
    return true;
  } catch (error) {
    if (error.code !== 'permission-denied') throw error;
    return false;
  }
}

// These use the rules that the emulator loaded at start. Without rules it allows everything, and they fail.
describe('the loaded rules', () => {
  test.each(RULE_CASES)('$name (allowed: $isAllowed)', async (ruleCase) => {
    expect(await isRequestAllowed(DEMO_PROJECT_ID, ruleCase)).toBe(ruleCase.isAllowed);
  });
});

const RULES = readFileSync('firestore.rules', 'utf8');
const MUTATIONS: [RegExp, string][] = [
  [
    /(?<!function )!?(isOwner|hasDeletionMarker|isIsoTimestamp|isRecordType|hasValidEnvelope|claimsPrivilege|canWrite|supersedes|isRetry)\(.*?\)/g,
    'true',
  ],
  [/request\.auth\.uid == uid|data\.deleted is bool|data\.syncedAt == request\.time/g, 'true'],
  [/[\w.]+\.matches\(.*\)|data\.get\(.*\) == [\w.]+|request\.resource\.data == {.*}/g, 'true'],
  [/'(entitlement|roles?)'/g, "'unusedName'"],
  [/request\.auth != null &&/g, 'request.auth == null ||'],
  [/updatedAt >/g, 'updatedAt >='],
  [/allow get/g, 'allow get, create'],
  [/allow get/g, 'allow get, delete'],
  [/\/(deletion|current) {/g, '/{anyId} {'],
  [/\/(users|records)(?=\/{)/g, '/{anyCollection}'],
];
const MUTANTS = MUTATIONS.flatMap(([pattern, replacement]) =>
  [...RULES.matchAll(pattern)].map(({ 0: original, index }) => ({
    name: `line ${RULES.slice(0, index).split('\n').length}: ${original} → ${replacement}`,
    rules: RULES.slice(0, index) + replacement + RULES.slice(index + original.length),
  })),
);

describe('mutation test', () => {
  async function findWronglyAllowedCase(rules) {
    const projectId = 'demo-mutant';
    await (await initializeTestEnvironment({ projectId, firestore: { host, port, rules } })).cleanup();
    for (const ruleCase of RULE_CASES.filter(({ isAllowed }) => !isAllowed)) {
      if (await isRequestAllowed(projectId, ruleCase)) return ruleCase.name;
    }
  }

  test('the unchanged rules pass', async () => {
    expect(await findWronglyAllowedCase(RULES)).toBeUndefined();
  });

  test.each(MUTANTS)('a case fails for $name', async ({ rules }) => {
    expect(await findWronglyAllowedCase(rules)).toBeDefined();
  });
});
