/**
 * The contract between the app and the phone. `index.js` implements it with the adapters in this
 * directory, and the dev entry and the tests with fakes.
 *
 * @typedef {object} Services
 * @property {string} apiBaseUrl Without a trailing slash.
 * @property {() => string} createId A random UUID.
 * @property {Sqlite} sqlite
 * @property {SecureStorage} secureStorage
 * @property {FileSystem} fileSystem
 * @property {ImageProcessor} imageProcessor
 * @property {Camera} camera
 * @property {Location} location
 * @property {Pickers} pickers
 * @property {{ shareFile: (file: { uri: string, mimeType: string }) => Promise<void> }} sharing
 * @property {{ previewPdf: (uri: string) => Promise<void> }} printing Resolves when dismissed too.
 * @property {TextRecognizer} textRecognizer
 * @property {Network} network
 * @property {{ openSettings: () => Promise<void> }} system
 * @property {import("./billing").Billing} billing
 */

/**
 * @typedef {object} Sqlite
 * @property {(name: string) => Promise<object>} openDatabase A synchronous drizzle instance with
 *   snake_case column names and foreign keys on.
 */

/**
 * @typedef {object} SecureStorage Keys hold only letters, digits, ".", "-" and "_".
 * @property {(key: string) => Promise<string | null>} getItem
 * @property {(key: string, value: string) => Promise<void>} setItem
 * @property {(key: string) => Promise<void>} removeItem
 */

/**
 * Every URI is absolute. Build one by appending to a directory URI, and pass a segment that holds
 * users' text through `encodeURIComponent`. Writers create parent directories and overwrite.
 *
 * @typedef {object} FileSystem
 * @property {string} documentDirectoryUri Ends in "/".
 * @property {string} cacheDirectoryUri Ends in "/". The system may empty it at any time.
 * @property {(uri: string) => boolean} exists Whether a file or directory is at `uri`.
 * @property {(uri: string) => number} getSize In bytes; 0 for a missing file.
 * @property {(uri: string) => string | null} getMd5 Lowercase hex; null for a missing file.
 * @property {() => number} getFreeBytes
 * @property {(directoryUri: string) => string[]} listFiles Decoded names of the files and
 *   directories in it; empty for a missing directory.
 * @property {(uri: string) => void} remove A file or a directory; a missing one is no error.
 * @property {(uri: string) => string} getDisplayUri The source for expo-image and expo-video.
 * @property {(uri: string) => Promise<Uint8Array>} readBytes
 * @property {(uri: string, bytes: Uint8Array) => Promise<void>} writeBytes
 * @property {(sourceUri: string, destinationUri: string) => Promise<void>} move A file.
 * @property {(sourceUri: string, destinationUri: string) => Promise<void>} copy A file.
 * @property {(moduleId: number) => Promise<Uint8Array>} readAsset The bytes of an imported asset.
 * @property {(uri: string) => Promise<FileWriter>} openWriter
 * @property {(uri: string) => Promise<FileReader>} openReader
 * @property {(request: { uri: string, url: string, headers?: object, signal?: AbortSignal,
 *   onProgress?: (progress: { bytesSent: number, totalBytes: number }) => void }) =>
 *   Promise<{ status: number, body: string }>} upload PUTs the file. Resolves for every status.
 * @property {(request: { url: string, uri: string, headers?: object }) => Promise<void>} download
 *   Leaves no partial file. The error has a `status` when the server answered.
 */

/**
 * @typedef {object} FileWriter
 * @property {(bytes: Uint8Array) => Promise<void>} write Appends.
 * @property {() => Promise<void>} close
 */

/**
 * @typedef {object} FileReader
 * @property {number} size
 * @property {(length: number) => Promise<Uint8Array>} read The next bytes; empty at the end.
 * @property {() => Promise<void>} close
 */

/**
 * @typedef {object} ImageProcessor
 * @property {(transform: ImageTransform) => Promise<{ width: number, height: number }>}
 *   transformImage Writes an upright JPEG without EXIF: rotates, then crops, then reduces.
 * @property {(transform: ImageTransform) => Promise<{ width: number, height: number }>}
 *   extractVideoFrame The same, for the first frame of the video at `sourceUri`.
 */

/**
 * @typedef {object} ImageTransform
 * @property {string} sourceUri
 * @property {string} outputUri
 * @property {number} [maxDimension] The limit of the longer side. A smaller image is not enlarged.
 * @property {number} [quality] From 0 to 1; 0.9 by default.
 * @property {0 | 90 | 180 | 270} [rotation] Clockwise degrees.
 * @property {{ x: number, y: number, width: number, height: number }} [crop] In whole pixels of
 *   the rotated image.
 */

/** @typedef {{ granted: boolean, canAskAgain: boolean }} Permission */

/**
 * @typedef {object} Camera
 * @property {import("react").ComponentType} CameraView expo-camera's props and ref methods.
 * @property {() => Promise<Permission>} getPermission
 * @property {() => Promise<Permission>} requestPermission
 * @property {() => Promise<Permission>} getMicrophonePermission
 * @property {() => Promise<Permission>} requestMicrophonePermission
 * @property {(uri: string) => Promise<{ type: string, data: string }[]>} scanBarcodes The codes in
 *   a saved photo. iOS reads only QR codes from a file.
 */

/**
 * @typedef {object} Location
 * @property {() => Promise<Permission>} getPermission
 * @property {() => Promise<Permission>} requestPermission
 * @property {(listener: (position: { latitude: number, longitude: number, timestamp: number }) =>
 *   void) => Promise<() => void>} watchPosition Resolves with the function that stops it.
 */

/**
 * A picked file is a temporary copy in the cache directory. Canceling gives `[]` or null.
 *
 * @typedef {object} Pickers
 * @property {(options: { allowsMultiple: boolean }) =>
 *   Promise<{ uri: string, exif: object | null }[]>} pickImages
 * @property {() => Promise<{ uri: string } | null>} takePhoto Needs the camera permission.
 * @property {(options: { kind: "pdf" | "excel" }) =>
 *   Promise<{ uri: string, name: string, size: number } | null>} pickDocument
 * @property {import("react").ComponentType<{ value: Date, locale: string,
 *   onSelect: (date: Date) => void, onDismiss: () => void }>} DatePicker Mounted while choosing.
 */

/**
 * @typedef {object} TextRecognizer
 * @property {(uri: string) =>
 *   Promise<import("@react-native-ml-kit/text-recognition").TextRecognitionResult>} recognizeText
 */

/**
 * @typedef {object} Network
 * @property {() => boolean} getIsOnline
 * @property {(listener: (isOnline: boolean) => void) => () => void} subscribe Returns the
 *   function that unsubscribes.
 */

export {};
