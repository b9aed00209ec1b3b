import type { AxiosInstance } from 'axios';

import type { Schema } from '@/types/api';

export type GameListFilter = { status: Schema<'GameStatus'>; teamId?: string };

const GAME_PAGE_SIZE = 50;

export async function fetchHomePage(api: AxiosInstance) {
  return (await api.get<Schema<'HomePage'>>('/home')).data;
}

export async function fetchGameList(api: AxiosInstance, filter: GameListFilter, offset: number) {
  const params = { ...filter, offset, limit: GAME_PAGE_SIZE };
  return (await api.get<Schema<'Page_GameSummary_'>>('/games', { params })).data;
}

export async function fetchSearchResults(api: AxiosInstance, query: string) {
  return (await api.get<Schema<'SearchResults'>>('/search', { params: { query } })).data;
}

export async function fetchEventPage(api: AxiosInstance, slug: string, day?: string) {
  const path = `/events/${encodeURIComponent(slug)}`;
  return (await api.get<Schema<'EventPage'>>(path, { params: { day } })).data;
}

export async function fetchTeamPage(api: AxiosInstance, teamId: string) {
  return (await api.get<Schema<'TeamPage'>>(`/teams/${encodeURIComponent(teamId)}`)).data;
}

export async function fetchPlayerPage(api: AxiosInstance, playerId: string) {
  return (await api.get<Schema<'PlayerPage'>>(`/players/${encodeURIComponent(playerId)}`)).data;
}

/** Also returns the server's time, by which the game clock ticks. */
export async function fetchGameDocument(api: AxiosInstance, slugOrId: string) {
  const path = `/games/${encodeURIComponent(slugOrId)}/box`;
  const { data, headers } = await api.get<Schema<'GameDocument'>>(path);
  return { game: data, serverTime: headers['x-server-time'] as string | undefined };
}

export async function fetchGameFeed(api: AxiosInstance, gameId: string) {
  return (await api.get<Schema<'GameFeed'>>(`/games/${gameId}/feed`)).data;
}
