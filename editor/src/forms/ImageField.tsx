import { Button, Group, Image, Stack, Text } from '@mantine/core';
import { Dropzone } from '@mantine/dropzone';
import { useMutation } from '@tanstack/react-query';
import { ImageUp } from 'lucide-react';
import { useRef, type ReactNode } from 'react';

import { ApiError, fetchClient } from '../api/client';
import { FieldGroup } from './FieldGroup';

export const UPLOAD_MUTATION_KEY = ['uploadImage'];

const MAX_MEGABYTES = 20;
const MIME_TYPES = ['image/jpeg', 'image/png', 'image/webp'];
const FILE_RULES = `One JPEG, PNG or WebP file of up to ${MAX_MEGABYTES} MB.`;

export type ImageValue = { id: string; url: string } | null;

export function createImageValue(
  id?: string | null,
  url?: string | null,
): ImageValue {
  return id && url ? { id, url } : null;
}

async function uploadImage(file: File | undefined): Promise<ImageValue> {
  if (!file) {
    throw new Error(`That can’t be used. ${FILE_RULES}`);
  }
  const formData = new FormData();
  formData.set('file', file);
  const { data } = await fetchClient.POST('/admin/images', {
    body: { file: file.name },
    bodySerializer: () => formData,
  });
  return createImageValue(data?.id, data?.url);
}

function describeUploadError(error: Error | null): string | undefined {
  return (
    (error instanceof ApiError && error.fieldErrors.file) || error?.message
  );
}

interface Props {
  value: ImageValue;
  onChange: (value: ImageValue) => void;
  error?: ReactNode;
}

/** Uploads at once. The record refers to the image only when its form is saved. */
export function ImageField({ value, onChange, error }: Props) {
  const openPicker = useRef<() => void>(null);
  const upload = useMutation({
    mutationKey: UPLOAD_MUTATION_KEY,
    mutationFn: uploadImage,
    onSuccess: image => onChange(image),
  });
  return (
    <FieldGroup
      label="Image"
      description={`${FILE_RULES} Location data is removed from photos.`}
      error={describeUploadError(upload.error) ?? error}
    >
      <Dropzone
        openRef={openPicker}
        accept={MIME_TYPES}
        maxSize={MAX_MEGABYTES * 1024 * 1024}
        multiple={false}
        loading={upload.isPending}
        inputProps={{ 'aria-label': 'Image file' }}
        onDrop={([file]) => upload.mutate(file)}
        onReject={() => upload.mutate(undefined)}
        p={value ? 0 : 'lg'}
        style={{ overflow: 'hidden' }}
      >
        {value ? (
          <Image src={value.url} alt="The current image" h={220} />
        ) : (
          <Stack align="center" gap="xs" c="accent">
            <ImageUp size={32} strokeWidth={1.5} />
            <Text size="sm" fw={600}>
              Choose a photo, or drop one here
            </Text>
          </Stack>
        )}
      </Dropzone>
      {value && (
        <Group gap="xs" mt="xs">
          <Button variant="default" onClick={() => openPicker.current?.()}>
            Replace image
          </Button>
          <Button
            variant="subtle"
            color="closure"
            onClick={() => onChange(null)}
          >
            Remove image
          </Button>
        </Group>
      )}
    </FieldGroup>
  );
}
