# Template passages that several letter types share. A template includes one with {% include "name" %}.

onBehalf: >-
  {% if signer != "insured" %} im Namen von {{ insuredName }}{% endif %}

bankAccount: >-
  {% if iban %}Bitte überweisen Sie auf das Konto {{ iban | iban }} von
  {{ accountHolder or insuredName }}.{% else %}Die Bankverbindung teile ich Ihnen gesondert mit, falls sie
  Ihnen noch nicht vorliegt.{% endif %}

shortLimit: >-
  {% if shortLimitReason == "hospital" %}{{ "Ich befinde mich" if signer == "insured" else
  insuredName ~ " befindet sich" }} im Krankenhaus oder in
  stationärer Rehabilitation. Die Begutachtung ist nötig, um die weitere Versorgung zu sichern. Es gilt
  daher die verkürzte Frist nach § 18a Abs. 5 SGB XI.
  {% elif shortLimitReason == "palliative_care" %}{{ "Ich werde" if signer == "insured" else
  insuredName ~ " wird" }} in einem Hospiz oder ambulant
  palliativ versorgt. Es gilt daher die verkürzte Begutachtungsfrist nach § 18a Abs. 5 SGB XI.
  {% elif shortLimitReason == "care_leave" %}Eine pflegende Person hat Pflegezeit angekündigt oder
  Familienpflegezeit vereinbart. Es gilt daher die verkürzte Begutachtungsfrist nach § 18a Abs. 5 oder 6
  SGB XI.{% endif %}

urgency: >-
  {% if isUrgent %}Es besteht ein besonders dringlicher Entscheidungsbedarf. Ich bitte Sie deshalb, den
  Antrag vorrangig zu bearbeiten.{% if urgencyReason %} Der Grund: {{ urgencyReason }}{% endif %}{% endif %}

suspensiveEffect: >-
  {% if levelBeforeDowngrade %}Der Widerspruch hat aufschiebende Wirkung (§ 86a Abs. 1 SGG). Bitte erbringen Sie
  die Leistungen nach Pflegegrad {{ levelBeforeDowngrade }} bis zu Ihrer Entscheidung weiter.{% endif %}
