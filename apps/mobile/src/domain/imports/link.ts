export const MAX_LINK_LENGTH = 4096

export type LinkError = 'empty' | 'notFound' | 'unsupportedScheme' | 'tooLong'

export type LinkResult = { url: string } | { error: LinkError }

const WEB_URL_PATTERN = /https?:\/\/[^\s<>"“”«»。、「」（）]+/i
const OTHER_SCHEME_PATTERN =
  /^(?:[a-z][a-z+.-]*:\/\/|(?:mailto|javascript|data|tel):)/i
const BARE_URL_PATTERN =
  /^[(<"'“]?((?:[\p{L}\d-]{1,63}\.){1,8}\p{L}{2,24}(?::\d+)?(?:[/?#].*)?)[)>"'”.,!]*$/u

/** Removes the punctuation of the sentence that `url` stood in. */
function trimSentencePunctuation(url: string): string {
  const pattern = url.includes('(')
    ? /[.,;:!?'’\]>]{1,8}$/
    : /[.,;:!?'’\]>)]{1,8}$/
  return url.replace(pattern, '')
}

function findUrl(text: string): string | undefined {
  const webUrl = WEB_URL_PATTERN.exec(text)?.[0]
  if (webUrl) return webUrl
  const words = text.split(/\s+/)
  const bareUrl = words
    .map((word) => BARE_URL_PATTERN.exec(word)?.[1])
    // In a sentence, "tasty.Try" is more often a missing space than a site.
    .find((url) => url && (words.length === 1 || /^www\.|\//i.test(url)))
  return bareUrl && `https://${bareUrl}`
}

/** Finds the first web link in `text`, and adds https:// if it has no scheme. */
export function findLink(text: string): LinkResult {
  const trimmedText = text.trim()
  if (trimmedText === '') return { error: 'empty' }
  const url = findUrl(trimmedText)
  if (!url) {
    const hasScheme = OTHER_SCHEME_PATTERN.test(trimmedText)
    return { error: hasScheme ? 'unsupportedScheme' : 'notFound' }
  }
  if (url.length > MAX_LINK_LENGTH) return { error: 'tooLong' }
  return {
    url: trimSentencePunctuation(url).replace(/^https?/i, (scheme) =>
      scheme.toLowerCase()
    ),
  }
}

/**
 * Returns the `url` parameter of pennypot://import, '' when it has none, or
 * null for any other deep link.
 */
export function readImportDeepLink(deepLink: string): string | null {
  if (!/^pennypot:\/{2,3}import\/?(?:\?|$)/i.test(deepLink)) return null
  const value = /[?&]url=(.*)/.exec(deepLink)?.[1] ?? ''
  // A link that was not encoded keeps its own "&" and "%".
  if (/^https?:\/\//i.test(value)) return value
  const [encodedUrl = ''] = value.split('&')
  try {
    return decodeURIComponent(encodedUrl)
  } catch {
    return encodedUrl
  }
}
