/** Replaces `react-native-nitro-modules` with the native objects that the camera libraries create. */

type Code = {value?: string; rawValue?: string};

let scanListener: (codes: Code[]) => void;

function addListener() {
  return {remove() {}};
}

export const createdOutputs: string[] = [];

export const cameraSession = {
  configure: jest.fn(async (_connections: {input: string}[]) => [
    {configure: async () => {}},
  ]),
  start: jest.fn(async () => {}),
  stop: jest.fn(async () => {}),
  addOnErrorListener: addListener,
};

const hybridObjects: Record<string, object> = {
  CameraFactory: {
    createCameraSession: async () => cameraSession,
    createDeviceFactory: async () => ({
      cameraDevices: [],
      addOnCameraDevicesChangedListener: addListener,
    }),
    createOrientationManager: () => ({
      startOrientationUpdates() {},
      stopOrientationUpdates() {},
    }),
    createPreviewOutput: () => ({}),
    createObjectOutput(options: {enabledObjectTypes: string[]}) {
      createdOutputs.push(`objects: ${options.enabledObjectTypes}`);
      return {
        setOnObjectsScannedCallback(listener: typeof scanListener) {
          scanListener = codes => listener(codes.map(({value}) => ({value})));
        },
      };
    },
  },
  BarcodeScannerFactory: {
    createBarcodeScannerOutput(options: {
      barcodeFormats: string[];
      onBarcodeScanned: typeof scanListener;
    }) {
      createdOutputs.push(`barcodes: ${options.barcodeFormats}`);
      scanListener = codes =>
        options.onBarcodeScanned(codes.map(({value}) => ({rawValue: value})));
      return {};
    },
  },
};

export const NitroModules = {
  createHybridObject: (name: string) => hybridObjects[name],
};

export function getHostComponent(name: string): string {
  return name;
}

export function callback<Callback>(value: Callback): Callback {
  return value;
}

/** Delivers one frame's codes. The text of an unreadable code is undefined. */
export function emitCodes(texts: (string | undefined)[]): void {
  scanListener(texts.map(value => ({value})));
}
