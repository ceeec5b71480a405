import { TextInput } from '@mantine/core';

import { ImageCardPreview } from '../components/ImageCardPreview';
import { createImageValue, ImageField } from '../forms/ImageField';
import { RecordForm } from '../forms/RecordForm';
import type { RecordProps } from '../forms/RecordLoader';
import { RecordPage } from '../forms/RecordPage';
import { UrlInput } from '../forms/UrlInput';
import { useRecordEditor } from '../forms/useRecordEditor';

export function ShopCategoryForm({ record }: RecordProps<'shop-categories'>) {
  const editor = useRecordEditor({
    kind: 'shop-categories',
    record,
    getValues: category => ({
      name: category?.name ?? '',
      url: category?.url ?? '',
      image: createImageValue(category?.imageId, category?.imageUrl),
    }),
    getBody: ({ image, ...values }) => ({ ...values, imageId: image?.id }),
  });
  const { form } = editor;
  const { name, image } = form.values;
  return (
    <RecordPage kind="shop-categories" id={record?.id} title={record?.name}>
      <RecordForm
        editor={editor}
        aside={
          <ImageCardPreview
            imageUrl={image?.url}
            title={name || 'Category name'}
          />
        }
      >
        <TextInput label="Name" {...form.getInputProps('name')} />
        <UrlInput label="Store link" {...form.getInputProps('url')} />
        <ImageField
          value={image}
          onChange={value => form.setFieldValue('image', value)}
          error={form.errors.imageId}
        />
      </RecordForm>
    </RecordPage>
  );
}
