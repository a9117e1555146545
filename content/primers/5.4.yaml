summary: Compliance means meeting the duties that laws and contracts impose, and being able to prove it. Privacy law supplies many of those duties.
sections:
  - heading: Monitoring and reporting
    body:
      - Internal monitoring finds gaps early, and automation lets it cover every system all the time. External monitoring adds independence.
      - Reports are internal when they go to management or the board, and external when they go to a regulator, customer or bank. Either way, claims need evidence, so organizations keep records, including signed attestations and acknowledgments. After an incident, those records help to show that the organization both understood its risks and acted on them.
  - heading: What failure costs
    body:
      - Tell the consequences apart by who imposes them. An authority can levy fines, restrict activities through sanctions or revoke the license to operate. A customer or partner enforces contractual terms. The public inflicts reputational damage, which often lasts longest.
  - heading: Privacy follows the person
    body:
      - State, national and foreign laws can all apply at once. In the US, state privacy and breach laws protect the residents of each state, while federal laws cover particular areas such as health, finance and children. Handing data to a vendor does not hand over accountability for it.
      - The General Data Protection Regulation (GDPR) covers people in the EU, whatever their citizenship, and reaches foreign firms that target them. The controller, which decides how the data is used, must notify the regulator within 72 hours of learning of a reportable breach.
      - People may see their data and, under the right to be forgotten, have it erased unless there is an overriding ground, such as a legal duty to keep it. To comply, keep a data inventory, collect only what you need (data minimization) and delete it when its retention period ends.
contrasts:
  - heading: Diligence or care?
    terms:
      - term: Due diligence
        cue: Investigating risks and obligations.
      - term: Due care
        cue: Taking the steps that a prudent organization would.
  - heading: Which signature?
    terms:
      - term: Attestation
        cue: Someone accountable declares that requirements are met.
      - term: Acknowledgment
        cue: A person confirms having read and understood a rule.
  - heading: Which privacy role?
    terms:
      - term: Data subject
        cue: The person whom the data describes.
      - term: Controller
        cue: Decides the purpose, and notifies the regulator of a breach.
      - term: Processor
        cue: Follows instructions, and reports a breach to the controller.
sources:
  - GDPR, Article 3
  - GDPR, Article 17
  - GDPR, Article 33
