import { createElement } from 'react';
import { TextInput } from 'react-native';

import { createFakePushGateway } from '@/dev/standIns/fakePushGateway';
import type { DateTimeInputProps, Services, TokenStore } from '@/services/types';
import type { Schema } from '@/types/api';

import { createFakeBilling } from './fakeBilling';

export const TEST_USER: Schema<'Account'> = {
  id: 'user-1',
  email: 'dana@example.com',
  displayName: 'Dana Whitfield',
  roles: [],
  createdAt: '2026-09-01T00:00:00Z',
};

export const TEST_SESSION: Schema<'UserSession'> = {
  token: 'test-token',
  expiresAt: '2999-01-01T00:00:00Z',
  user: TEST_USER,
};

export function createMemoryTokenStore(session: Schema<'UserSession'> | null): TokenStore {
  let storedValue = session && JSON.stringify(session);
  return {
    read: async () => storedValue,
    write: async (value) => void (storedValue = value),
    clear: async () => void (storedValue = null),
  };
}

/** Takes an ISO timestamp as text: fireEvent.changeText(getByLabelText(label), timestamp). */
function TextDateTimeInput({ label, value, onChange }: DateTimeInputProps) {
  return createElement(TextInput, {
    'aria-label': label,
    value: value.toISOString(),
    onChangeText: (text) => onChange(new Date(text)),
  });
}

export function createTestServices(overrides: Partial<Services> = {}): Services {
  return {
    apiUrl: 'https://tallyhoop.test',
    openStream: jest.fn(() => new Promise(() => {})),
    tokenStore: createMemoryTokenStore(null),
    authorize: jest.fn(async () => ({
      code: 'code',
      codeVerifier: 'verifier',
      redirectUri: 'com.tallyhoop.app:/auth',
      nonce: 'nonce',
    })),
    shareText: jest.fn(async () => {}),
    shareFile: jest.fn(async () => {}),
    pickDocument: jest.fn(async () => null),
    pickLogo: jest.fn(async () => ({ status: 'canceled' as const })),
    createTextFile: jest.fn(() => ({
      uri: 'file:///pasted.txt',
      name: 'pasted.txt',
      mimeType: 'text/plain',
    })),
    appendFile: jest.fn(async (formData, fieldName, file) => formData.append(fieldName, file.uri)),
    DateTimeInput: TextDateTimeInput,
    pushGateway: createFakePushGateway(),
    billing: createFakeBilling(),
    ...overrides,
  };
}
