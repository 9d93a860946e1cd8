import fp from 'fastify-plugin';

export const memoryHotspots = fp(async () => {});
