/** A link to the web app, `https://host/app/jobs/1`, opens the same screen on a phone: `/jobs/1`. */
export const redirectSystemPath = ({ path }: { path: string }) =>
  path.replace(/^https?:\/\/[^/]+\/app(\/|$)/, '/');
