import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { amount, donationFields } from '#core/fields.js';
import { LIMITS } from '#core/limits.js';
import { suggestNetwork } from '#core/networks.js';
import { parsePhone } from '#core/phones.js';
import useForm from '../../hooks/useForm';
import { networksQuery } from '../../services/donationService';
import { useUser } from '../../store/session';

const limitsOf = (networks, network) => {
  const limits = networks?.items.find(item => item.network === network);
  return limits
    ? { min: limits.minTzs, max: limits.maxTzs }
    : LIMITS.donationTzs;
};

/** Starts from the `earlier` attempt's answers when there is one, or else from the donor's own number. */
const useDonateForm = (campaign, earlier) => {
  const phone = useUser()?.phone ?? '';
  const networks = useQuery(networksQuery()).data;
  const [chosen, set] = useState(
    earlier?.body ?? { payerPhone: phone, network: suggestNetwork(phone) },
  );
  const limits = limitsOf(networks, chosen.network);
  const rules = { ...donationFields, amountTzs: amount(limits) };
  const value = {
    anonymous: Boolean(campaign.viewer?.lastAnonymous),
    ...chosen,
  };
  const form = useForm({ rules, draft: { value, set } });

  const changePhone = payerPhone => {
    const number = parsePhone(payerPhone).value;
    const network =
      number && number !== form.clean.payerPhone && suggestNetwork(number);
    form.set({ payerPhone, ...(network && { network }) });
  };

  return {
    ...form,
    limits,
    changePhone,
    amountProblem: rules.amountTzs(value.amountTzs).problem,
  };
};

export default useDonateForm;
