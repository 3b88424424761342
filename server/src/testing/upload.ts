export const upload = (member, path, file, choices = {}) =>
  member.call('POST', `${path}?${new URLSearchParams(choices)}`, Buffer.from(file), {
    'content-type': 'application/octet-stream',
  });

export const previewOf = async (member, file, choices = {}) =>
  (await upload(member, '/imports/preview', file, choices)).body;

/** Each blocking problem of a preview, as `line: message`. */
export const blockers = (preview) =>
  preview.rows.flatMap(({ line, problems }) =>
    problems.filter(({ blocks }) => blocks).map(({ message }) => `${line}: ${message}`),
  );
