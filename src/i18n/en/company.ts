export const company = {};

export const companyErrors = {
  time_zone_overlap:
    "In this time zone, someone's next shift would overlap their current one. Try again after it ends.",
};
