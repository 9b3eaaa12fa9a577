import { resolveHttpUrl } from '../urls.ts';
import { getAttribute, getText, readFirst } from '../xml/content.ts';
import { findChild, getChildren, type XmlElement } from '../xml/document.ts';
import { createAttachment, findImageUrl, type Attachment } from './attachments.ts';

interface ItemMedia {
  attachments: Attachment[];
  imageUrl: string | null;
  description: string;
}

const IMAGE_NAMES = ['media:thumbnail', 'itunes:image', 'image'];

function readAttachments(elements: XmlElement[], baseUrl: string): Attachment[] {
  return elements.flatMap((element) => {
    const url = readMediaUrl(element, baseUrl);
    return url
      ? [createAttachment(url, getAttribute(element, 'medium') || getAttribute(element, 'type'))]
      : [];
  });
}

function readMediaUrl(element: XmlElement, baseUrl: string): string | null {
  const attribute =
    getAttribute(element, 'url') || getAttribute(element, 'href') || getAttribute(element, 'rdf:resource');
  return resolveHttpUrl(attribute, baseUrl) ?? resolveHttpUrl(getText(element));
}

function isEnclosure({ name, attributes }: XmlElement): boolean {
  return name === 'enclosure' || name === 'enc:enclosure' || attributes.rel === 'enclosure';
}

/** Reads the enclosures and the Media RSS and iTunes elements of an RSS item or Atom entry. */
export function readMedia(item: XmlElement, baseUrl: string): ItemMedia {
  const groups = [item, ...getChildren(item, 'media:group')];
  const contentElements = groups.flatMap((group) => getChildren(group, 'media:content'));
  // WordPress lists the author's avatar as media.
  const contents = readAttachments(contentElements, baseUrl).filter(
    ({ url }) => !url.includes('gravatar.com/'),
  );
  const enclosures = readAttachments(item.children.filter(isEnclosure), baseUrl);

  let imageUrl: string | null = null;
  let description = '';
  for (const container of [...groups, ...contentElements]) {
    imageUrl ??= readFirst(container, IMAGE_NAMES, (image) =>
      readMediaUrl(findChild(image, 'url') ?? image, baseUrl),
    );
    description ||= getText(findChild(container, 'media:description'));
  }

  // Media RSS lists renditions of one recording, which an enclosure usually repeats.
  const recording = contents.filter(({ kind }) => kind === 'audio' || kind === 'video').slice(0, 1);
  return {
    attachments: enclosures.some(({ kind }) => kind !== 'image') ? enclosures : recording,
    imageUrl: imageUrl ?? findImageUrl([...enclosures, ...contents]),
    description,
  };
}
