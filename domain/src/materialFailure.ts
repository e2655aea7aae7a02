/** Why the server refuses an upload before it stores anything. */
export type FileRefusalCode =
  | 'file_empty'
  | 'file_type_unsupported'
  | 'file_damaged'
  | 'pdf_password_protected'
  | 'pdf_too_large'
  | 'pdf_too_many_pages'
  | 'image_too_large'
  | 'image_too_small'
  | 'image_too_many_pixels'
  | 'too_many_images'
  | 'images_too_large_in_total';

/** The `failReason` of a material for each `failCode`. */
export const FAIL_REASONS = {
  timeout: 'timeout',
  unreadable: 'text not readable; retake in good light',
  not_study_material:
    'this looks like a letter, timetable or contents page; upload a page that teaches something',
  unsupported_language:
    'the text is not in English; upload English pages, or a word list with English meanings',
  no_questions:
    'no facts to ask about were found; upload pages that explain a topic, list words or set sums',
  processing_error: 'something went wrong on our side; try again',
} as const;

export type FailCode = keyof typeof FAIL_REASONS;
