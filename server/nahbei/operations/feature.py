from nahbei.core.feature import Feature
from nahbei.core.mail import SEND_MAIL_JOB, send_mail
from nahbei.operations.router import router

feature = Feature(routers=[router], job_handlers={SEND_MAIL_JOB: send_mail})
