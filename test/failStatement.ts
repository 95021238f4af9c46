/** Fails the statement with this number, and lists those that were tried. */
export function failStatement(connection, failing) {
  const tried = [];
  for (const method of ['execAsync', 'runAsync', 'getAllAsync']) {
    const original = connection[method];
    connection[method] = (source, params) =>
      tried.push(source) === failing ? Promise.reject(new Error('disk I/O error')) : original(source, params);
  }
  return tried;
}
