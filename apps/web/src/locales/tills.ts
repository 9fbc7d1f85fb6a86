import { defineText } from '@/lib/i18n';

export const useTillsText = defineText('tills', {
  title: { ja: 'レジ連携', en: 'Tills' },
  lead: {
    ja: 'レジから届いたレシートだけが、アプリで読み取れます。キーで自動送信するか、ファイルを取り込んでください。',
    en: 'Members can scan only the receipts that arrive here: from a till with a key, or in a sheet.',
  },
  issue: { ja: 'キーを発行', en: 'Issue a key' },
  issueNow: { ja: '発行する', en: 'Issue' },
  none: { ja: 'キーはまだありません', en: 'No keys yet' },
  name: { ja: 'キーの名前', en: 'Name' },
  nameHint: { ja: '例：新宿店のレジ', en: 'For example: Shinjuku till' },
  branch: { ja: '送信できる店舗', en: 'Reports for' },
  branchHint: {
    ja: '「すべての店舗」は本部のシステム用です。',
    en: 'Keep "All branches" for a central system.',
  },
  allBranches: { ja: 'すべての店舗', en: 'All branches' },
  issuedAt: { ja: '発行日時', en: 'Issued' },
  state: { ja: '状態', en: 'State' },
  active: { ja: '有効', en: 'Active' },
  revoked: { ja: '無効', en: 'Revoked' },
  actions: { ja: '操作', en: 'Actions' },
  key: { ja: 'キー', en: 'Key' },
  shownOnce: {
    ja: 'このキーは今回しか表示されません。コピーしてレジに設定してください。',
    en: 'This key is shown only once. Copy it into the till now.',
  },
  copy: { ja: 'コピー', en: 'Copy' },
  copied: { ja: 'コピーしました', en: 'Copied' },
  finish: { ja: '完了', en: 'Done' },
  revoke: { ja: '無効にする', en: 'Revoke' },
  revokeNow: { ja: 'キーを無効にする', en: 'Revoke the key' },
  revokeTitle: { ja: '「{{name}}」を無効にしますか？', en: 'Revoke "{{name}}"?' },
  revokeLead: {
    ja: 'このキーではレシートを送信できなくなり、元に戻せません。送信済みのレシートは引き続き使えます。',
    en: 'It stops working at once, for good. The receipts that it sent can still be scanned.',
  },
  void: { ja: 'レシートの取り消し', en: 'Void a receipt' },
  voidNow: { ja: '取り消す', en: 'Void' },
  voidLead: {
    ja: '返金や誤送信のレシートを、読み取れないようにします。元には戻せません。',
    en: 'After a refund or a mistake, this stops the receipt from being scanned. It cannot be undone.',
  },
  voided: { ja: 'レシートを取り消しました', en: 'The receipt is void' },
  receiptCode: { ja: 'レシート番号', en: 'Receipt code' },
  sixteenDigits: { ja: '16桁の数字を入力してください', en: 'Enter its 16 digits' },
  import: { ja: 'レシートの取り込み', en: 'Import receipts' },
  importColumns: {
    ja: '必要な列：レシート番号（16桁）、店舗コード、本数、来店日時（例：2027/1/5 19:30、日本時間）。同じレシートを再度取り込んでも重複しません。',
    en: 'Columns: code (16 digits), store, skewers and visitedAt (such as 2027/1/5 19:30, Japan time). Importing a receipt again changes nothing.',
  },
  importWarning: {
    ja: 'Excelで開いて保存すると、16桁の番号が丸められます。レジのファイルをそのまま選択してください。',
    en: "Excel rounds 16-digit codes when it saves a file, so choose the till's file as it is.",
  },
});
