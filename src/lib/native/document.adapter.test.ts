import { createNativeDocuments } from './document.adapter';

const LABELS = { fileName: 'Labels', html: '<p></p>', pageSize: { widthMm: 210, heightMm: 297 } };

function createFixture() {
  const generatePDF = jest.fn(async () => ({ base64: 'JVBERg==' }));
  const share = { open: jest.fn() };
  const picker = {
    pick: jest.fn(),
    types: { csv: ['text/csv'], xlsx: 'xlsx' },
    errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
    isErrorWithCode: error => 'code' in error,
  };
  return {
    documents: createNativeDocuments({ generatePDF, share, picker }),
    generatePDF,
    share,
    picker,
  };
}

test('sharePdf renders A4 at whole points, rounded up, without padding', async () => {
  const { documents, generatePDF } = createFixture();

  await documents.sharePdf(LABELS);

  expect(generatePDF).toHaveBeenCalledWith(
    expect.objectContaining({ width: 596, height: 842, padding: 0 })
  );
});

test('sharePdf shares the rendered content under the name of the document', async () => {
  const { documents, share } = createFixture();

  await documents.sharePdf(LABELS);

  expect(share.open).toHaveBeenCalledWith(
    expect.objectContaining({
      urls: ['data:application/pdf;base64,JVBERg=='],
      filenames: ['Labels.pdf'],
    })
  );
});

test('shareFile replaces path separators in the file name', async () => {
  const { documents, share } = createFixture();

  await documents.shareFile({
    fileName: '../AC/DC.csv',
    mimeType: 'text/csv',
    bytes: Uint8Array.of(1),
  });

  expect(share.open).toHaveBeenCalledWith(expect.objectContaining({ filenames: ['..-AC-DC.csv'] }));
});

test('shareFile removes the parameters of the MIME type', async () => {
  const { documents, share } = createFixture();

  await documents.shareFile({
    fileName: 'assets.csv',
    mimeType: 'text/csv; charset=utf-8',
    bytes: Uint8Array.of(1),
  });

  expect(share.open).toHaveBeenCalledWith(
    expect.objectContaining({ urls: ['data:text/csv;base64,AQ=='], type: 'text/csv' })
  );
});

test('pickSpreadsheet resolves to null when the user cancels', async () => {
  const { documents, picker } = createFixture();
  picker.pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await documents.pickSpreadsheet()).toBeNull();
});

test('pickSpreadsheet rejects when the picker fails', async () => {
  const { documents, picker } = createFixture();
  picker.pick.mockRejectedValue({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });

  await expect(documents.pickSpreadsheet()).rejects.toEqual({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });
});
