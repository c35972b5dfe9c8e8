import { signInCodeSchema } from '@toran/domain/signIn';
import { z } from 'zod';

import { findUserByAddress, parseAddress } from '../auth/addresses.js';
import { consumeCode, sendCode } from '../auth/signInCodes.js';
import { OperationError } from '../core/OperationError.js';
import { getPageLanguage, renderPage } from '../core/renderPage.js';
import { getTranslator } from '../core/translate.js';
import { startAccountDeletion } from './accountDeletion.js';
import { renderAddressForm, renderCodeForm, renderResult } from './deletionPageViews.js';

const formSchema = z
  .object({ address: z.string().max(300), code: z.string().optional() })
  .catch({ address: '' });

/** Never looks up the account, so the response does not reveal whether one exists. */
async function requestCode(context, form, languageCode) {
  const address = parseAddress(form.address);
  await sendCode(context, { address, languageCode, purpose: 'deleteAccount' });
  return { renderView: renderCodeForm, address };
}

async function confirmDeletion(context, form) {
  const address = parseAddress(form.address);
  const code = signInCodeSchema.safeParse(form.code).data;
  if (!code) throw new OperationError('CODE_INCORRECT', 'code is not 6 digits');
  await consumeCode(context, { address, code });

  const user = await findUserByAddress(context, address);
  if (user) await startAccountDeletion(context, user.authId);
  const { supportEmail } = context.config;
  return { renderView: renderResult, isDeleted: Boolean(user), address, supportEmail };
}

async function submitForm(context, form, languageCode) {
  const hasCode = form.code !== undefined;
  try {
    return await (hasCode
      ? confirmDeletion(context, form)
      : requestCode(context, form, languageCode));
  } catch (error) {
    if (!(error instanceof OperationError)) throw error;
    const renderView = hasCode ? renderCodeForm : renderAddressForm;
    return { renderView, address: form.address, errorCode: error.code };
  }
}

/** Lets a user without the app delete their account, confirmed by a code sent to its address. */
export const deletionPage = {
  async handleRequest(request, response, context) {
    const languageCode = getPageLanguage(request);
    const t = getTranslator(languageCode);
    const { renderView, ...viewData } =
      request.method === 'POST'
        ? await submitForm(context, formSchema.parse(request.body), languageCode)
        : { renderView: renderAddressForm };

    renderPage(response, {
      languageCode,
      title: t('pages.deleteAccount.title'),
      body: renderView(t, viewData),
      status: viewData.errorCode ? 400 : 200,
    });
  },
};
