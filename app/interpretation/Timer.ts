/** A restartable `setTimeout`. */
export class Timer {
  private handle: ReturnType<typeof setTimeout> | null = null;

  constructor(private readonly onTimeout: () => void) {}

  get isRunning(): boolean {
    return this.handle !== null;
  }

  restart(delayMs: number): void {
    this.cancel();
    this.handle = setTimeout(() => {
      this.handle = null;
      this.onTimeout();
    }, delayMs);
  }

  cancel(): void {
    if (this.handle !== null) {
      clearTimeout(this.handle);
      this.handle = null;
    }
  }
}
