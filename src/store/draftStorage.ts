import {
  deleteStoredValues,
  listStoredNames,
  readStoredValue,
  writeStoredValue,
} from '../services/storedValues';
import type { Draft } from './draftsSlice';

const NAME_PREFIX = 'drafts/';

interface DraftWrite {
  accountId: string;
  draftId: string;
  /** Null deletes the stored draft. */
  draft: Draft | null;
}

/** An unreadable draft adds to `errors` and does not affect the others. */
export async function readDrafts(accountId: string): Promise<{ drafts: Draft[]; errors: Error[] }> {
  const errors: Error[] = [];
  const names = await listStoredNames(accountId, NAME_PREFIX);
  const drafts = await Promise.all(
    names.map(name =>
      readStoredValue<Draft>(accountId, name).catch((error: Error) => {
        errors.push(error);
        return null;
      }),
    ),
  );
  return { drafts: drafts.filter(draft => draft !== null), errors };
}

/** Writes one draft at a time, and skips a version that a newer one has replaced. */
export class DraftWriter {
  private readonly pendingWrites = new Map<string, DraftWrite>();
  private lastFlush: Promise<void> = Promise.resolve();

  enqueueWrite(write: DraftWrite): void {
    this.pendingWrites.set(write.draftId, write);
  }

  /** Rejects if a write fails. That write stays pending for the next call. */
  flushWrites(): Promise<void> {
    const writePending = () => this.writePending();
    this.lastFlush = this.lastFlush.then(writePending, writePending);
    return this.lastFlush;
  }

  private async writePending(): Promise<void> {
    // Deletions come first, because they free the space that a write may need.
    const writes = [...this.pendingWrites.values()].sort(
      (first, second) => Number(first.draft !== null) - Number(second.draft !== null),
    );
    for (const write of writes) {
      const { accountId, draftId, draft } = write;
      const name = NAME_PREFIX + draftId;
      await (draft
        ? writeStoredValue(accountId, name, draft)
        : deleteStoredValues(accountId, name));
      if (this.pendingWrites.get(draftId) === write) {
        this.pendingWrites.delete(draftId);
      }
    }
  }
}
