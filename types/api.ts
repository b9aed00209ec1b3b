import type { components } from './api.generated';

/** A request or response body of the API, by its name in server/openapi.json. */
export type Schema<Name extends keyof components['schemas']> = components['schemas'][Name];
