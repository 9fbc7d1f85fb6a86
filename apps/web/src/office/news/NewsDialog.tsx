import { newsCategory, uploadedImageId } from '@loyalty/contract/news';
import {
  addNews,
  editNews,
  MAX_IMAGE_MB,
  type OfficeNewsItem,
  previewNewsImage,
  uploadNewsImage,
} from '@loyalty/contract/office/news';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { fetchFile } from '@/api/client';
import { useAction } from '@/api/hooks';
import { useCallForm } from '@/lib/useCallForm';
import { useCommonText } from '@/locales/common';
import { useNewsText } from '@/locales/news';
import { Button } from '@/ui/Button';
import { ErrorNotice } from '@/ui/Notice';
import { TextField } from '@/ui/TextField';
import { DateTimeField, SelectField } from '../components/fields';
import { PickFileButton } from '../components/FileButtons';
import { FormDialog } from '../components/FormDialog';

/** An upload is not public until its item is, so it is fetched with the sign-in. */
function Picture({ imageUrl }: { imageUrl: string }): ReactNode {
  const t = useNewsText();
  const id = uploadedImageId(imageUrl);
  const source = useQuery({
    queryKey: ['picture', imageUrl],
    queryFn: async () =>
      id ? URL.createObjectURL(await fetchFile(previewNewsImage, { params: { id } })) : imageUrl,
    staleTime: 'static',
    gcTime: Infinity,
  });
  if (source.error) return <ErrorNotice error={source.error} />;
  return (
    <div className="aspect-video w-64 max-w-full overflow-hidden rounded-field border bg-tile">
      {source.data && <img src={source.data} alt={t('image')} className="size-full object-cover" />}
    </div>
  );
}

export function NewsDialog({ item, onClose }: { item?: OfficeNewsItem; onClose: () => void }): ReactNode {
  const t = useNewsText();
  const { category = 'event', title = '', body = '', imageUrl = null, publishedAt = null } = item ?? {};
  const form = useCallForm(item ? editNews : addNews, {
    ...(item && { params: item }),
    defaults: { category, title, body, imageUrl, publishedAt },
    done: useCommonText()('saved'),
    onDone: onClose,
  });
  const picture = useWatch({ control: form.control, name: 'imageUrl' });
  const setPicture = (url: string | null): void => form.setValue('imageUrl', url, { shouldDirty: true });
  const upload = useAction(uploadNewsImage, {
    showsError: true,
    onDone: (reply) => setPicture(reply.imageUrl),
  });
  const categories = newsCategory.options.map((value) => ({ value, label: t(value) }));

  return (
    <FormDialog
      title={t(item ? 'edit' : 'write')}
      form={form}
      waiting={upload.isPending}
      onClose={onClose}
      wide
    >
      <TextField form={form} name="title" label={t('headline')} />
      <div className="grid grid-cols-fit-wide gap-x-4">
        <SelectField form={form} name="category" label={t('category')} options={categories} />
        <DateTimeField
          form={form}
          name="publishedAt"
          label={t('publishedAt')}
          hint={t('publishedAtHint')}
          optional
        />
      </div>
      <TextField form={form} name="body" label={t('body')} rows={6} />
      <div className="mb-2 flex flex-wrap items-center gap-3">
        {picture && <Picture imageUrl={picture} />}
        <div className="flex min-w-0 grow basis-48 flex-wrap gap-2">
          <PickFileButton
            accept={uploadNewsImage.upload.types.join()}
            busy={upload.isPending}
            onPick={(file) => upload.mutate({ file })}
          >
            {t(picture ? 'changeImage' : 'chooseImage')}
          </PickFileButton>
          {picture && (
            <Button variant="plain" onClick={() => setPicture(null)}>
              {t('removeImage')}
            </Button>
          )}
          <p className="w-full text-xs text-quiet">{t('imageHint', { mb: MAX_IMAGE_MB })}</p>
        </div>
      </div>
      <ErrorNotice error={upload.error} />
    </FormDialog>
  );
}
