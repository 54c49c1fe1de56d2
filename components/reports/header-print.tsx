export function HeaderPrint(_props: {
  request: { kind: 'topBirds' } | { kind: 'pedigree'; birdId: string };
}) {
  return null;
}
