const URL_PARTS =
  /^(?:https?:\/\/)?(?:www\.)?([^/?#]*)([^?#]*)(?:\?([^#]*))?(?:#([/!].*))?/i
const TRACKING_PARAMETER = /^(?:utm_\w+|fbclid|gclid|igsh(?:id)?|mc_[ce]id)=/i

/** Returns the site of `url` as people name it: "example.com". */
export const getSourceHost = (url: string): string =>
  (URL_PARTS.exec(url.trim())?.[1] ?? '').toLowerCase()

/**
 * Returns a key that is equal for links to the same page. It ignores the
 * scheme, "www.", a final slash, tracking parameters and an anchor, but keeps
 * a fragment that is a route ("#/recipes/7").
 */
export const getSourceUrlKey = (url: string): string => {
  const [, , path = '', query = '', route = ''] =
    URL_PARTS.exec(url.trim()) ?? []
  const parameters = query
    .split('&')
    .filter((parameter) => parameter && !TRACKING_PARAMETER.test(parameter))
  return `${getSourceHost(url)}${path.replace(/\/$/, '')}?${parameters.join('&')}#${route}`
}
