import fp from 'fastify-plugin';

export const memoryAccounts = fp(async () => {});
