import fp from 'fastify-plugin';

export const memoryChat = fp(async () => {});
