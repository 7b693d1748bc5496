import { useQuery } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';

import { getErrorMessage, hasErrorCode } from '@/lib/errors';
import { getFileCategory, getFileViewer } from '@/lib/files/fileTypes';
import { decodeText } from '@/lib/files/textEncoding';
import type { SharedFile } from '@/lib/sharing/shareFormat';
import { i18n } from '@/locales';
import type { LinkAccess } from '@/services/sharing/linkContents';
import { readSharedFile } from '@/services/sharing/linkDownloads';

import { openMediaSource } from '../download/mediaSource';
import { useBlobSource, usePicture } from '../hooks';
import { getPictureVariant } from '../pictureVariant';
import { FileIcon } from './Icon';

interface PreviewProps {
  access: LinkAccess;
  file: SharedFile;
}

function NoPreview({ file, error }: { file: SharedFile; error?: unknown }): ReactElement {
  const isFailure = Boolean(error) && !hasErrorCode(error, 'not_text');
  return (
    <div className="preview-card">
      <FileIcon category={getFileCategory(file.name)} isLarge />
      <p role={isFailure ? 'alert' : undefined}>
        {isFailure ? getErrorMessage(error) : i18n.t('sharing.link.noPreview')}
      </p>
    </div>
  );
}

function PreviewSkeleton(): ReactElement {
  return <div className="preview-card skeleton" role="progressbar" aria-label={i18n.t('common.loading')} />;
}

function ImagePreview({ access, file }: PreviewProps): ReactElement {
  const picture = usePicture(access, file, 'preview');
  const imageRef = useBlobSource(picture.data);
  const [isUndecodable, setIsUndecodable] = useState(false);
  if (picture.isError || isUndecodable || !getPictureVariant(file, 'preview'))
    return <NoPreview file={file} error={picture.error} />;
  if (!picture.data) return <PreviewSkeleton />;
  return (
    <img ref={imageRef} className="preview-media" alt={file.name} onError={() => setIsUndecodable(true)} />
  );
}

function PlayerPreview({
  access,
  file,
  category,
}: PreviewProps & { category: 'video' | 'audio' }): ReactElement {
  const [source, setSource] = useState<{ url: string | null; error?: unknown }>();
  useEffect(() => {
    const controller = new AbortController();
    const onError = (error: unknown): void => setSource({ url: null, error });
    openMediaSource({ access, file, signal: controller.signal, onError }).then(
      (url) => setSource({ url }),
      onError,
    );
    return () => controller.abort();
  }, [access, file]);

  if (!source) return <PreviewSkeleton />;
  if (source.error) return <NoPreview file={file} error={source.error} />;
  // A browser without the codec can still show the video's rendition.
  if (source.url === null) return <ImagePreview access={access} file={file} />;
  const playerProps = {
    src: source.url,
    'aria-label': file.name,
    controls: true,
    controlsList: 'nodownload',
    onError: () => setSource({ url: null }),
  };
  if (category === 'video') return <video {...playerProps} className="preview-media" playsInline />;
  return (
    <div className="preview-card">
      <FileIcon category="audio" isLarge />
      <audio {...playerProps} />
    </div>
  );
}

/** HTML is shown as its source. */
function TextPreview({ access, file }: PreviewProps): ReactElement {
  const { data: text, error } = useQuery({
    queryKey: [file.id, 'text'],
    queryFn: async ({ signal }) => decodeText(await readSharedFile(access, file, signal)).text,
    gcTime: 0,
  });
  if (error) return <NoPreview file={file} error={error} />;
  if (text === undefined) return <PreviewSkeleton />;
  return (
    <pre className="preview-text" tabIndex={0}>
      {text}
    </pre>
  );
}

/** The name's extension chooses among inert elements. The sender's MIME type is never used. */
export function FilePreview(props: PreviewProps): ReactElement {
  const { name, sizeBytes } = props.file;
  const category = getFileCategory(name);
  if (category === 'video' || category === 'audio') return <PlayerPreview {...props} category={category} />;
  return getFileViewer(name, sizeBytes) === 'text' ? <TextPreview {...props} /> : <ImagePreview {...props} />;
}
