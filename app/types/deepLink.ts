export type DeepLink =
  | {kind: 'translate'}
  | {kind: 'join'}
  | {kind: 'room'; code: string}
  | {kind: 'malformed'};
