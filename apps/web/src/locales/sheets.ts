import { defineText } from '@/lib/i18n';

export const useSheetsText = defineText('sheets', {
  choose: { ja: 'ファイルを選択', en: 'Choose a file' },
  chooseAgain: { ja: 'ファイルを選び直す', en: 'Choose another file' },
  limits: {
    ja: 'CSVまたはExcel（xlsx）、10MB・20,000行まで。内容を確認してから取り込みます。',
    en: 'CSV or Excel (xlsx), up to 10 MB and 20,000 rows. Nothing changes until you confirm.',
  },
  tooLarge: { ja: 'ファイルが10MBを超えています。', en: 'The file is larger than 10 MB.' },
  created: { ja: '新規', en: 'New' },
  updated: { ja: '変更', en: 'Changed' },
  unchanged: { ja: '変更なし', en: 'Unchanged' },
  errors: { ja: 'エラー', en: 'Errors' },
  refused: {
    ja: 'エラーがあるため取り込めません。ファイルを修正して、もう一度選択してください。データは変更されていません。',
    en: 'The file has errors, so nothing was changed. Mend it, then choose it again.',
  },
  ready: {
    ja: 'エラーはありません。内容を確認して取り込んでください。',
    en: 'No errors. Check what will change, then import.',
  },
  nothingToDo: { ja: '変更される内容はありません。', en: 'This file would change nothing.' },
  ignored: { ja: '取り込まない列：{{columns}}', en: 'Columns that are ignored: {{columns}}' },
  confirm: { ja: '取り込む', en: 'Import' },
  imported: { ja: '取り込みが完了しました。', en: 'The file was imported.' },
  row: { ja: '行', en: 'Row' },
  column: { ja: '列', en: 'Column' },
  cause: { ja: '内容', en: 'Cause' },
  shown: { ja: '{{total}}件中{{shown}}件を表示', en: 'Showing {{shown}} of {{total}}' },
});
