import { fetch } from 'expo/fetch';

/** Uses expo/fetch, because React Native's XMLHttpRequest, and so axios, cannot stream a body. */
export async function openStream(url: string, signal: AbortSignal) {
  const response = await fetch(url, { signal, headers: { Accept: 'text/event-stream' } });
  if (!response.ok || !response.body) {
    throw new Error(`The stream request failed with status ${response.status}.`);
  }
  return response.body.getReader();
}
