export type TestStackAddresses = {
  apiUrl: string;
  webUrl: string;
  mailDirectory: string;
  pushLogPath: string;
};

/** Global set-up runs in another process than the tests, which inherit its environment. */
export function publishToWorkers(variableName: string, value: unknown): void {
  process.env[variableName] = JSON.stringify(value);
}

export function readFromGlobalSetup<Value>(variableName: string): Value {
  const value = process.env[variableName];
  if (!value) throw new Error(`${variableName} is not set: global set-up has not run`);
  return JSON.parse(value);
}

export function getTestStack(): TestStackAddresses {
  return readFromGlobalSetup('E2E_STACK');
}
