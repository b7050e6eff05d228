import { type Lang, pickUiLanguage, RESET_CODE, type UiLang } from '@hearleaf/contracts'
import type { Mail } from '@/mail/mailer'

type Wording = { subject: string; opening: string; closing: string }

const { minutes } = RESET_CODE

const WORDINGS: Record<UiLang, Wording> = {
  en: {
    subject: 'Reset your Hearleaf password',
    opening: `Enter this code in Hearleaf within ${minutes} minutes to choose a new password:`,
    closing: 'If you didn’t ask for this, ignore this email. Your password stays as it is.',
  },
  es: {
    subject: 'Restablece tu contraseña de Hearleaf',
    opening: `Introduce este código en Hearleaf en los próximos ${minutes} minutos para elegir una contraseña nueva:`,
    closing: 'Si no lo has pedido, ignora este correo. Tu contraseña no cambiará.',
  },
  fr: {
    subject: 'Réinitialisez votre mot de passe Hearleaf',
    opening: `Saisissez ce code dans Hearleaf d’ici ${minutes} minutes pour choisir un nouveau mot de passe :`,
    closing: 'Si vous n’avez rien demandé, ignorez cet e-mail. Votre mot de passe reste inchangé.',
  },
  de: {
    subject: 'Hearleaf-Passwort zurücksetzen',
    opening: `Gib diesen Code innerhalb von ${minutes} Minuten in Hearleaf ein, um ein neues Passwort zu wählen:`,
    closing:
      'Wenn du das nicht angefordert hast, ignoriere diese E-Mail. Dein Passwort bleibt unverändert.',
  },
  pt: {
    subject: 'Redefina sua senha do Hearleaf',
    opening: `Digite este código no Hearleaf em até ${minutes} minutos para escolher uma nova senha:`,
    closing: 'Se você não fez este pedido, ignore este e-mail. Sua senha continua a mesma.',
  },
  it: {
    subject: 'Reimposta la password di Hearleaf',
    opening: `Inserisci questo codice in Hearleaf entro ${minutes} minuti per scegliere una nuova password:`,
    closing: 'Se non l’hai richiesto, ignora questa email. La tua password resta invariata.',
  },
  ru: {
    subject: 'Сброс пароля Hearleaf',
    opening: `Введите этот код в Hearleaf в течение ${minutes} минут, чтобы задать новый пароль:`,
    closing: 'Если вы не запрашивали сброс, проигнорируйте это письмо. Пароль останется прежним.',
  },
  uk: {
    subject: 'Скидання пароля Hearleaf',
    opening: `Введіть цей код у Hearleaf протягом ${minutes} хвилин, щоб вибрати новий пароль:`,
    closing: 'Якщо ви не надсилали запит, проігноруйте цей лист. Пароль не зміниться.',
  },
  ar: {
    subject: 'إعادة تعيين كلمة مرور Hearleaf',
    opening: `أدخل هذا الرمز في Hearleaf خلال ${minutes} دقيقة لاختيار كلمة مرور جديدة:`,
    closing: 'إذا لم تطلب ذلك، فتجاهل هذه الرسالة. ستبقى كلمة مرورك كما هي.',
  },
  hi: {
    subject: 'अपना Hearleaf पासवर्ड रीसेट करें',
    opening: `नया पासवर्ड चुनने के लिए ${minutes} मिनट के अंदर यह कोड Hearleaf में डालें:`,
    closing: 'अगर आपने यह अनुरोध नहीं किया, तो इस ईमेल को अनदेखा करें। आपका पासवर्ड नहीं बदलेगा।',
  },
  'zh-Hans': {
    subject: '重置你的 Hearleaf 密码',
    opening: `请在 ${minutes} 分钟内在 Hearleaf 中输入此验证码，以设置新密码：`,
    closing: '如果这不是你本人的操作，请忽略此邮件。你的密码不会改变。',
  },
  ja: {
    subject: 'Hearleaf のパスワードの再設定',
    opening: `新しいパスワードを設定するには、${minutes} 分以内にこのコードを Hearleaf に入力してください。`,
    closing: 'お心当たりがない場合は、このメールを無視してください。パスワードは変更されません。',
  },
}

export function resetMail(to: string, lang: Lang, code: string): Mail {
  const { subject, opening, closing } = WORDINGS[pickUiLanguage([lang])]
  return { to, subject, text: [opening, code, closing].join('\n\n') }
}
