/** State that a feature keeps for each running server, such as a queue, made on first use. */
export function perServer(create) {
  const made = new WeakMap();
  return services => {
    if (!made.has(services)) made.set(services, create(services));
    return made.get(services);
  };
}
