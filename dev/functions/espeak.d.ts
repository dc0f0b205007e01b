declare module '@echogarden/espeak-ng-emscripten' {
  class Worker {
    get_samplerate(): number;
    /** Returns 0 if the voice exists. */
    set_voice(name: string): number;
    synthesize(text: string, onSamples: (samples: Int16Array) => void): void;
  }

  export default function loadModule(): Promise<{
    eSpeakNGWorker: typeof Worker;
  }>;
}
