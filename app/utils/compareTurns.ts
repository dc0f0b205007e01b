import type {Turn} from '../types/conversation';

type TurnOrder = Pick<Turn, 'roomSeq' | 'seq'>;

const UNSENT_ROOM_SEQ = Number.MAX_SAFE_INTEGER;

/** Display order: by `roomSeq` with unsent turns last, then by `seq`. */
export function compareTurns(first: TurnOrder, second: TurnOrder): number {
  return (
    (first.roomSeq ?? UNSENT_ROOM_SEQ) - (second.roomSeq ?? UNSENT_ROOM_SEQ) ||
    first.seq - second.seq
  );
}
