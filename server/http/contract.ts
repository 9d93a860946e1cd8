// Makes the zod schemas of core/contract validate requests, shape answers and describe the API.
import { errorBodySchema } from '@faodoi/core/contract/errors';
import swagger from '@fastify/swagger';
import fp from 'fastify-plugin';
import { jsonSchemaTransform, serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import manifest from '../package.json';

export const contract = fp(async (app) => {
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);

  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Faodoi', version: manifest.version },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (entry) =>
      jsonSchemaTransform({
        ...entry,
        schema: {
          ...entry.schema,
          security: entry.route.config?.access === 'public' ? [] : [{ bearer: [] }],
          response: { ...(entry.schema?.response as object | undefined), default: errorBodySchema },
        },
      }),
  });

  app.get('/openapi.json', { config: { access: 'public' }, schema: { hide: true } }, async () =>
    app.swagger(),
  );
});
