<?xml version="1.0" encoding="UTF-8"?>
<CustomField xmlns="http://soap.sforce.com/2006/04/metadata">
    <fullName>Interaction_Id__c</fullName>
    <caseSensitive>false</caseSensitive>
    <description>The Ringnote key of this activity. Its uniqueness prevents duplicate Tasks and Events.</description>
    <externalId>true</externalId>
    <label>Ringnote Interaction ID</label>
    <length>64</length>
    <required>false</required>
    <type>Text</type>
    <unique>true</unique>
</CustomField>
