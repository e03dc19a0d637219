import { describe, expect, test } from 'vitest';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer({
  environment: { REQUESTS_PER_MINUTE: '3', CORS_ORIGINS: 'https://a.example' },
});

describe('middleware', () => {
  test('reports health with security headers', async () => {
    await server.api.get('/health').expect(200, { status: 'ok' }).expect('X-Content-Type-Options', 'nosniff');
  });

  test('answers an unknown route with the error format', async () => {
    await server.api.get('/api/v1/unknown').expect(404, { code: 'notFound', message: 'Route not found' });
  });

  test('refuses malformed JSON', async () => {
    const response = await server.api.post('/api/v1/unknown').type('json').send('{').expect(400);
    expect(response.body.code).toBe('malformedRequest');
  });

  test('refuses a JSON body over 1 MB', async () => {
    await server.api
      .post('/api/v1/unknown')
      .send({ text: 'a'.repeat(1_100_000) })
      .expect(413);
  });

  test('limits the request rate', async () => {
    for (let index = 0; index < 3; index++) await server.api.get('/health').expect(200);
    const response = await server.api.get('/health').expect(429);
    expect(response.body.code).toBe('rateLimited');
  });

  test('allows only configured origins', async () => {
    const allowed = await server.api.get('/health').set('Origin', 'https://a.example');
    const other = await server.api.get('/health').set('Origin', 'https://b.example');
    expect(allowed.get('Access-Control-Allow-Origin')).toBe('https://a.example');
    expect(other.get('Access-Control-Allow-Origin')).toBeUndefined();
  });
});
