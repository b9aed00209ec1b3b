import type { AxiosAdapter, AxiosInstance } from 'axios';
import type { ComponentType } from 'react';

import type { Schema } from '@/types/api';

import type { Billing } from './billing';
import type { PushGateway } from './pushGateway';

/** Holds the session token with its expiry and user, as JSON. */
export type TokenStore = {
  read(): Promise<string | null>;
  write(session: string): Promise<void>;
  clear(): Promise<void>;
};

export type LocalFile = { uri: string; name: string; mimeType: string };

export type LogoPickResult =
  { status: 'picked'; file: LocalFile } | { status: 'canceled' } | { status: 'denied' };

export type FileDownload = {
  api: AxiosInstance;
  path: string;
  fileName: string;
  mimeType: string;
};

export type DateTimeInputProps = {
  label: string;
  mode: 'date' | 'time';
  value: Date;
  onChange: (value: Date) => void;
};

/** Everything outside the app that an entry point hands to Root. */
export type Services = {
  /** The API's origin, without a trailing slash. Shared links use it too. */
  apiUrl: string;
  /** Replaces axios's network transport. */
  httpAdapter?: AxiosAdapter;
  /** Opens a server-sent event stream. Rejects unless the response is a success. */
  openStream(
    url: string,
    signal: AbortSignal,
  ): Promise<Pick<ReadableStreamDefaultReader<Uint8Array>, 'read'>>;
  tokenStore: TokenStore;
  /** Shows the provider's sign-in page. Resolves to null when the user closes it. */
  authorize(provider: Schema<'AuthProvider'>): Promise<Schema<'SignInRequest'> | null>;
  shareText(message: string): Promise<void>;
  /** Downloads an API path with the session's token and opens the share sheet for the file. */
  shareFile(download: FileDownload): Promise<void>;
  /** Resolves to null when the user cancels. */
  pickDocument(mimeTypes: string[]): Promise<LocalFile | null>;
  /** Lets the user choose and crop a photo, and resizes it to a 512 px square. */
  pickLogo(): Promise<LogoPickResult>;
  /** Stores pasted text as a temporary file, because a multipart file part needs a URI. */
  createTextFile(text: string): LocalFile;
  appendFile(formData: FormData, fieldName: string, file: LocalFile): Promise<void>;
  DateTimeInput: ComponentType<DateTimeInputProps>;
  pushGateway: PushGateway;
  billing: Billing;
};
