import type { ComponentType } from 'react';

export interface PickedFile {
  /** Opaque. Valid for the read methods of `FileSystem` until `releaseFile`. */
  path: string;
  name: string;
  sizeBytes: number;
}

export interface FilePicker {
  /** Resolves to an empty array if the user cancels. */
  pickFiles(options: { allowsMultiple: boolean }): Promise<PickedFile[]>;
  /** Removes the copy that the picker made, if any. Never removes the user's file. */
  releaseFile(file: PickedFile): Promise<void>;
}

/** A file under `FileSystem.cacheDirectory`. The last path segment is the name that users see. */
export interface OutgoingFile {
  path: string;
  mimeType: string;
}

export interface Sharing {
  /** Shows the file in an app that can display it, or else opens the share sheet. */
  openFile(file: OutgoingFile): Promise<void>;
  /** Opens the share sheet. */
  shareFile(file: OutgoingFile): Promise<void>;
  /** Saves a copy where the user chooses. Resolves to false if the user cancels. */
  saveFile(file: OutgoingFile): Promise<boolean>;
  /** Opens an http, https or mailto URL outside the app. */
  openUrl(url: string): Promise<void>;
}

export type HapticFeedback = 'selection' | 'success' | 'warning' | 'error';

/** A secret in the keychain that only a biometric check releases. */
export interface Biometrics {
  /** Resolves to a name such as "Face ID", or null if no biometric method is enrolled. */
  getMethodName(): Promise<string | null>;
  storeSecret(secret: string): Promise<void>;
  /** Prompts the user. Resolves to null if the check fails or the secret was invalidated. */
  readSecret(): Promise<string | null>;
  deleteSecret(): Promise<void>;
}

/** The publisher registers this URI with the provider. Its scheme is `scheme` in app.json. */
export const OAUTH_REDIRECT_URI = 'emailarchive://oauth';

export interface AuthorizationRequest {
  authorizationEndpoint: string;
  clientId: string;
  scopes: string[];
  loginHint: string | null;
}

export type AuthorizationResult =
  | { type: 'success'; code: string; codeVerifier: string; redirectUri: string }
  | { type: 'cancelled' }
  | { type: 'error'; error: string; description: string };

export interface HtmlViewProps {
  /** A complete, sanitized document. It renders without JavaScript or network access. */
  html: string;
  /** Called instead of navigating. */
  onLinkPress: (url: string) => void;
  /** Reports the vertical scroll offset in points. */
  onScroll?: (offsetY: number) => void;
  accessibilityLabel: string;
}

/** Mounting the component presents the platform's picker. Days have the form YYYY-MM-DD. */
export interface DatePickerProps {
  label: string;
  day: string | null;
  onSelect: (day: string) => void;
  onDismiss: () => void;
}

/** The platform features that screens use and the core does not. */
export interface Device {
  filePicker: FilePicker;
  sharing: Sharing;
  biometrics: Biometrics;
  playHaptic(feedback: HapticFeedback): void;
  setKeepAwake(isEnabled: boolean): void;
  /** Hides the app's content in the app switcher. */
  setSnapshotHidden(isHidden: boolean): void;
  /** Closes every native modal, including the share sheet and pickers, without animation. */
  dismissModals(): void;
  /** Runs the OAuth authorization code flow with PKCE in the system browser. */
  requestAuthorization(request: AuthorizationRequest): Promise<AuthorizationResult>;
  HtmlView: ComponentType<HtmlViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
}
