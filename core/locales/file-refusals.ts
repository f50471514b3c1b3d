import type { TextCatalog } from './catalog.ts';

export const fileRefusalTexts = {
  file_required: { en: 'Choose a file to upload.', ar: 'اختر ملفًا لرفعه.' },
  file_too_large: {
    en: 'This file is larger than {{megabytes, integer}} MB.',
    ar: 'حجم الملف أكبر من {{megabytes, integer}} ميغابايت.',
  },
  not_a_photo: {
    en: 'This file is not a picture we can read. Use JPEG, PNG or WebP.',
    ar: 'هذا الملف ليس صورة يمكننا قراءتها. استخدم JPEG أو PNG أو WebP.',
  },
  photo_too_many_pixels: {
    en: 'This picture is larger than {{megapixels, integer}} megapixels.',
    ar: 'دقة الصورة أعلى من {{megapixels, integer}} ميغابكسل.',
  },
  file_unpacks_too_large: {
    en: 'This workbook is too large once opened. Copy your rows into a new workbook and import that.',
    ar: 'هذا المصنّف كبير جدًا بعد فتحه. انسخ صفوفك إلى مصنّف جديد ثم استورده.',
  },
  too_many_rows: {
    en: 'This file has more than {{maximum, integer}} rows. Split it into smaller files.',
    ar: 'عدد صفوف الملف أكثر من {{maximum, integer}}. قسّمه إلى ملفات أصغر.',
  },
  too_many_columns: {
    en: 'This file has more than {{maximum, integer}} columns. Remove the ones you do not need.',
    ar: 'عدد أعمدة الملف أكثر من {{maximum, integer}}. احذف ما لا تحتاج إليه.',
  },
  no_rows: {
    en: 'There are no rows to import.',
    ar: 'لا توجد صفوف لاستيرادها.',
  },
  unreadable_workbook: {
    en: 'This workbook is damaged, has a password or is not in XLSX format. Save it as “Excel Workbook (.xlsx)” without a password.',
    ar: 'هذا المصنّف تالف أو محمي بكلمة مرور أو ليس بصيغة XLSX. احفظه بصيغة XLSX من دون كلمة مرور.',
  },
  unsupported_encoding: {
    en: 'This file is neither a workbook nor text in the UTF-8 encoding, so its letters could be misread. In Excel, save it as “CSV UTF-8” or “Excel Workbook (.xlsx)”.',
    ar: 'هذا الملف ليس مصنّفًا ولا نصًا بترميز UTF-8، وقد تُقرأ حروفه خطأً. احفظه من Excel بصيغة CSV UTF-8 أو XLSX.',
  },
  unbalanced_quotes: {
    en: 'Line {{line, integer}} has a quotation mark that is misplaced or never closed. Remove it.',
    ar: 'في السطر {{line, integer}} علامة اقتباس في غير موضعها أو غير مغلقة. احذفها.',
  },
  several_sheets: {
    en: 'More than one sheet has numbers: {{sheetNames}}. Put them on one sheet, or save each as its own file.',
    ar: 'توجد أرقام في أكثر من ورقة: {{sheetNames}}. اجمعها في ورقة واحدة أو احفظ كل ورقة في ملف مستقل.',
  },
  several_tables: {
    en: 'Line {{line, integer}} starts a second table with different columns. Use the same columns throughout, or save each table as its own file.',
    ar: 'يبدأ في السطر {{line, integer}} جدول ثانٍ بأعمدة مختلفة. وحّد الأعمدة أو احفظ كل جدول في ملف مستقل.',
  },
  region_column_unmapped: {
    en: 'Column {{column, integer}} seems to hold emirates. Choose it as “Emirate”, give it that header, or remove it.',
    ar: 'يبدو أن العمود {{column, integer}} يحوي أسماء إمارات. اختر له «الإمارة» أو اجعلها عنوانه أو احذفه.',
  },
  code_column_unmapped: {
    en: 'Column {{column, integer}} seems to hold plate codes. Choose it as “Code”, give it that header, or remove it.',
    ar: 'يبدو أن العمود {{column, integer}} يحوي فئات اللوحات. اختر له «الفئة» أو اجعلها عنوانه أو احذفه.',
  },
  number_column_missing: {
    en: 'We could not tell which column holds the numbers. Choose it, or give it the header “Number”.',
    ar: 'لم نعرف أي عمود يحوي الأرقام. اختره أو اجعل عنوانه «الرقم».',
  },
  duplicate_columns: {
    en: 'Columns {{firstColumn, integer}} and {{secondColumn, integer}} are read as the same thing. Ignore or rename one of them.',
    ar: 'العمودان {{firstColumn, integer}} و{{secondColumn, integer}} يُقرآن للحقل نفسه. تجاهل أحدهما أو غيّر عنوانه.',
  },
  too_many_cells: {
    en: 'This row has more cells than the header. Write amounts without commas, and put quotation marks around any text with a comma in it.',
    ar: 'خلايا هذا الصف أكثر من عناوين الأعمدة. اكتب المبالغ من دون فواصل، وضع كل نص فيه فاصلة بين علامتي اقتباس.',
  },
  split_amount: {
    en: '{{text, ltr}} may be one amount or two cells. Write the amount without a comma, or save the file as “Excel Workbook (.xlsx)”.',
    ar: 'قد يكون {{text, ltr}} مبلغًا واحدًا أو خليتين. اكتب المبلغ من دون فاصلة أو احفظ الملف بصيغة XLSX.',
  },
  unreadable_amount: {
    en: 'We cannot be sure what amount “{{text}}” is. Write it in dirhams with at most two decimals, such as 10,500 or 10,500.50.',
    ar: 'لا يتضح المبلغ في «{{text}}». اكتبه بالدرهم وبخانتين عشريتين على الأكثر، مثل 10,500 أو 10,500.50.',
  },
  duplicate_row: {
    en: 'This number is already on line {{firstLine, integer}}.',
    ar: 'هذا الرقم مذكور في السطر {{firstLine, integer}}.',
  },
  number_rounded: {
    en: 'The spreadsheet shortened this number to {{text, ltr}}, so digits may be lost. Format the column as Text and type it again.',
    ar: 'اختصر برنامج الجداول هذا الرقم إلى {{text, ltr}} وقد تكون بعض خاناته ضاعت. اجعل تنسيق العمود «نص» واكتبه من جديد.',
  },
  formula_error: {
    en: 'The formula in this cell has no result. Correct it, or type the value.',
    ar: 'لا نتيجة للصيغة في هذه الخلية. صحّحها أو اكتب القيمة.',
  },
  letters_lost: {
    en: 'The letters here were saved as question marks. Save the original as “CSV UTF-8” or “Excel Workbook (.xlsx)”.',
    ar: 'حُفظت الحروف هنا علامات استفهام. احفظ الملف الأصلي بصيغة CSV UTF-8 أو XLSX.',
  },
  ambiguous_plate_text: {
    en: '“{{text}}” can be read in more than one way. Put the emirate, the code and the number in separate columns.',
    ar: 'يمكن قراءة «{{text}}» بأكثر من طريقة. ضع الإمارة والفئة والرقم في أعمدة منفصلة.',
  },
  ambiguous_plate: {
    en: 'This could mean more than one plate. Add its emirate and code to the row.',
    ar: 'قد يعني هذا الصف أكثر من لوحة. أضف إليه الإمارة والفئة.',
  },
  ambiguous_type: {
    en: '{{text, ltr}} is neither a plate nor a UAE phone number. Check its digits, or add a “Type” column.',
    ar: '{{text, ltr}} ليس رقم لوحة ولا رقم هاتف إماراتي. راجع خاناته أو أضف عمود «النوع».',
  },
  code_on_phone: {
    en: '“{{text}}” is not this phone number’s prefix. Empty the cell or correct the number.',
    ar: '«{{text}}» ليس مفتاح رقم الهاتف هذا. أفرغ الخلية أو صحّح الرقم.',
  },
  region_required: {
    en: 'This plate has no emirate. Add it to the row, or choose one for all such rows.',
    ar: 'لا إمارة لهذه اللوحة. أضفها إلى الصف أو اختر إمارة لكل الصفوف المماثلة.',
  },
  unknown_region: {
    en: '“{{text}}” is not an emirate we recognise.',
    ar: '«{{text}}» ليست إمارة نعرفها.',
  },
  unknown_type: {
    en: '“{{text}}” is not Plate, Mobile or Landline.',
    ar: '«{{text}}» ليس «لوحة» أو «هاتف متحرك» أو «هاتف ثابت».',
  },
  unknown_sale_mode: {
    en: '“{{text}}” is neither Fixed price nor Auction.',
    ar: '«{{text}}» ليس «سعر ثابت» أو «مزاد».',
  },
  mixed_sale_terms: {
    en: 'This row mixes a fixed price with auction terms. Keep only one of them.',
    ar: 'يجمع هذا الصف بين سعر ثابت وشروط مزاد. أبقِ أحدهما فقط.',
  },
  invalid_date: {
    en: 'We cannot read “{{text}}” as a date. Write it as year-month-day, such as 2027-03-25.',
    ar: 'لا يمكننا قراءة «{{text}}» تاريخًا. اكتب السنة ثم الشهر ثم اليوم، مثل 2027/03/25.',
  },
  ambiguous_date: {
    en: 'In {{text, ltr}}, either the day or the month could come first. Write it as year-month-day.',
    ar: 'في {{text, ltr}} لا يتضح اليوم من الشهر. اكتب السنة ثم الشهر ثم اليوم.',
  },
  date_in_future: { en: 'This date is in the future.', ar: 'هذا التاريخ في المستقبل.' },
  number_already_sold: {
    en: 'You have sold this number. If it is yours again, list it from the Sell screen.',
    ar: 'سبق أن بعت هذا الرقم. إن عاد إليك فاعرضه من شاشة البيع.',
  },
  invalid_percent: {
    en: 'Enter a decrease of up to {{decrease, integer}}% or an increase of up to {{increase, integer}}%.',
    ar: 'أدخل تخفيضًا حتى {{decrease, integer}}٪ أو زيادة حتى {{increase, integer}}٪.',
  },
  no_price_to_change: {
    en: 'This draft has no price yet.',
    ar: 'لا سعر لهذه المسودة بعد.',
  },
} satisfies TextCatalog;
