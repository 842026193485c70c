/** Writes the RTK Query endpoints and the zod schemas for server/openapi.json. */
import { createClient } from '@hey-api/openapi-ts';
import { generateEndpoints } from '@rtk-query/codegen-openapi';

const OPENAPI_FILE = './server/openapi.json';
const OUTPUT_DIRECTORY = './src/api/generated';

await createClient({
  input: OPENAPI_FILE,
  output: { path: OUTPUT_DIRECTORY, entryFile: false, fileName: { suffix: null } },
  logs: { level: 'silent', file: false },
  plugins: [
    {
      name: 'zod',
      dates: { offset: true },
      requests: false,
      // The base query finds an endpoint's schema by this name.
      responses: { name: '{{name}}ResponseSchema' },
    },
  ],
});

await generateEndpoints({
  schemaFile: OPENAPI_FILE,
  apiFile: './src/api/baseApi.ts',
  apiImport: 'baseApi',
  outputFile: `${OUTPUT_DIRECTORY}/endpoints.ts`,
  exportName: 'generatedApi',
  hooks: { queries: true, lazyQueries: true, mutations: true },
  tag: true,
  encodePathParams: true,
  useUnknown: true,
  // A read that uses POST only to keep the position out of URLs and access logs.
  endpointOverrides: [{ pattern: 'reverseGeocode', type: 'query' }],
});
