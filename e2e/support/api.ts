import axios, { type AxiosInstance } from 'axios';
import { randomUUID } from 'node:crypto';
import type {
  Catalogue,
  DesignDetail,
  DesignInput,
  SessionGrant,
} from '../../src/services/api/generatedApi';
import { API_URL } from './environment';

export interface TestUser extends SessionGrant {
  email: string;
  password: string;
  client: AxiosInstance;
}

export const guestClient = axios.create({ baseURL: API_URL, headers: { Connection: 'close' } });

export function createCredentials(): { email: string; password: string } {
  return { email: `${randomUUID().slice(0, 13)}@example.com`, password: randomUUID() };
}

export async function createUser(displayName = 'Robin Aldery'): Promise<TestUser> {
  const credentials = createCredentials();
  const { data } = await guestClient.post<SessionGrant>('/auth/signup', {
    ...credentials,
    displayName,
  });
  const client = guestClient.create({ headers: { Authorization: `Bearer ${data.token}` } });
  return { ...data, ...credentials, client };
}

export async function getCatalogue(): Promise<Catalogue> {
  return (await guestClient.get<Catalogue>('/catalogue')).data;
}

/** Saves a template as a design of `owner`, by default public and open to remixing. */
export async function createDesign(
  owner: TestUser,
  overrides: Partial<DesignInput> = {},
  templateIndex = 0,
): Promise<DesignDetail> {
  const template = (await getCatalogue()).templates[templateIndex];
  const design = { ...template, visibility: 'public', allowRemix: true, ...overrides };
  return (await owner.client.post<DesignDetail>('/designs', design)).data;
}
