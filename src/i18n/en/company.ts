export const company = {
  title: 'Company settings',
  hint: 'Name, country and time zone',
  name: 'Company name',
  country: 'Country',
  countryHint: 'Sets your currency (now %{currency}) and public holidays.',
  timeZone: 'Time zone',
  timeZoneHint: 'Everyone sees shifts and clock-ins in this time zone.',
  timeZoneChangeTitle: 'Upcoming shifts keep their clock times',
  timeZoneChangeMessage:
    'A 09:00 shift will start at 09:00 in the new time zone. Everything else, like past shifts and task due times, is converted to the new zone. So is a shift whose start has already passed there.',
  saved: 'Settings saved',
};

export const companyErrors = {
  time_zone_overlap:
    "In this time zone, someone's next shift would overlap their current one. Try again after it ends.",
};
